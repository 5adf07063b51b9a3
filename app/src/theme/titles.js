// Beyond this, a title in the large face would push everything else off the screen.
const LONG_TITLE = 50;

export const titleVariant = (title) => (title.length > LONG_TITLE ? 'heading' : 'detailTitle');
