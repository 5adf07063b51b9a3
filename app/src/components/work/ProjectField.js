export { ProjectField } from '../common/ProjectField';
