export { NotFoundScreen as default } from '../src/features/session';
