import { deferred } from '@/navigation/deferred';

export default deferred('ForgotPassword');
