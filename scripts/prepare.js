import { buildWebApp } from './webBuild.js';

// npm runs this to pack and to install from git. Our own install builds later, if it needs to.
if (!process.env.WATCHPOST_INSTALLING) await buildWebApp();
