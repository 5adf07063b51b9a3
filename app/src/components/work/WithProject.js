export { WithProject } from '../common/WithProject';
