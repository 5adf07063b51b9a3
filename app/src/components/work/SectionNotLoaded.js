export { SectionNotLoaded } from '../common/SectionNotLoaded';
