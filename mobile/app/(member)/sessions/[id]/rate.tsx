export { RateHost as default } from '@/screens/trust/RateHost';
