export { default } from '../components/LockScreen/LockScreen';
