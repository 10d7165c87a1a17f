import { DARK_COLORS, getTint, LIGHT_COLORS } from './colors';

const TEXT_TONES = ['text', 'textMuted', 'accent', 'positive', 'warning', 'negative'];

function parseChannels(color) {
  return color.match(/\w\w/g).map((channel) => parseInt(channel, 16) / 255);
}

function compositeColor(foreground, background) {
  const [red, green, blue, alpha = 1] = parseChannels(foreground);
  const backgroundChannels = parseChannels(background);
  return [red, green, blue].map(
    (channel, index) => channel * alpha + backgroundChannels[index] * (1 - alpha),
  );
}

function getLuminance(channels) {
  const [red, green, blue] = channels.map((channel) =>
    channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(textColor, background, overlay = background) {
  const luminances = [parseChannels(textColor), compositeColor(overlay, background)].map(
    getLuminance,
  );
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['dark', DARK_COLORS],
  ['light', LIGHT_COLORS],
])('the %s theme has a contrast of 4.5:1', (_name, colors) => {
  describe.each(TEXT_TONES)('for %s', (tone) => {
    test.each(['background', 'surface', 'control'])('on %s', (background) => {
      expect(getContrast(colors[tone], colors[background])).toBeGreaterThanOrEqual(4.5);
    });

    test.each(['background', 'surface'])('on its chip over %s', (background) => {
      const contrast = getContrast(colors[tone], colors[background], getTint(colors[tone]));
      expect(contrast).toBeGreaterThanOrEqual(4.5);
    });
  });

  test.each([
    ['onAccent', 'accent'],
    ['onPaper', 'paper'],
    ['text', 'selected'],
  ])('for %s on %s', (tone, background) => {
    expect(getContrast(colors[tone], colors[background])).toBeGreaterThanOrEqual(4.5);
  });
});
