import { Image } from 'react-native';
import mark from '../../../assets/mark.png';

export const Mark = ({ size }) => (
  <Image aria-hidden source={mark} style={{ width: size, height: size }} />
);
