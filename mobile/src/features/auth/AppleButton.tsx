export { BrandButton as AppleButton } from './BrandButton';
