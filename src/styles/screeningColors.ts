/** Drawn over the live camera image, whatever the colour scheme. */
export const cameraColors = {
  background: '#26302E',
  scrim: 'rgba(10, 24, 22, 0.55)',
  foreground: '#FFFFFF',
  ready: '#34D399',
  notReady: '#FFC53D',
};

/** The symbol needs full contrast, whatever the colour scheme. */
export const optotypeColors = { symbol: '#000000', background: '#FFFFFF' };
