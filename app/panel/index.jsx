export { default } from '../../components/Dashboard/HomeScreen';
