export const download = {
  download: {
    underWay: 'Downloading, so that it works offline…',
    needsConnection: 'This needs a connection the first time. Connect, then choose it again.',
  },
};
