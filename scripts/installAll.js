import { installPackages } from './install.js';

installPackages('.');
installPackages('app');
