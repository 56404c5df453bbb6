import {ICON_FONT} from '../Fonts';
import {APPS} from './Apps';

const SIZE = 120;

const drawIcon = ({glyph, color}) => {
  const canvas = Object.assign(document.createElement('canvas'), {
    width: SIZE,
    height: SIZE,
  });
  const pen = canvas.getContext('2d');
  pen.fillStyle = color;
  pen.arc(SIZE / 2, SIZE / 2, SIZE / 2, 0, 2 * Math.PI);
  pen.fill();
  Object.assign(pen, {
    fillStyle: '#FFFFFF',
    font: `64px ${ICON_FONT}`,
    textAlign: 'center',
    textBaseline: 'middle',
  });
  pen.fillText(glyph, SIZE / 2, SIZE / 2);
  return canvas.toDataURL().split(',')[1];
};

export const drawSampleApps = () =>
  Object.values(APPS).map(each => ({
    packageName: each.packageName,
    label: each.label,
    icon: drawIcon(each),
    profiles: each === APPS.work ? ['10'] : [],
  }));
