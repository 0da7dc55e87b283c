export { pictureAddress } from '../services/api';
