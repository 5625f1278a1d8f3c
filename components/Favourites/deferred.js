export { default as DraggableTileList } from './DraggableTileList';
