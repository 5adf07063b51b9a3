export { ArchivedNotice } from '../common/ArchivedNotice';
