import { create as createQrCode } from 'qrcode';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import type { CameraService, ViewfinderProps } from '@/services/camera';

const { data: QR_MODULES, size: CODE_SIZE } = createQrCode('Tillsight', { version: 4 }).modules;

/** Returns the outline of the dark `modules`, in rows of `CODE_SIZE` that are `rowHeight` high. */
function createCodePath(modules: Uint8Array, rowHeight: number): string {
  const top = ((-modules.length / CODE_SIZE) * rowHeight) / 2;
  return Array.from(modules, (isDark, index) => {
    const x = (index % CODE_SIZE) - CODE_SIZE / 2;
    const y = top + Math.floor(index / CODE_SIZE) * rowHeight;
    return isDark ? `M${x} ${y}h1v${rowHeight}h-1z` : '';
  }).join('');
}

const CODE_PATHS = {
  pairing: createCodePath(QR_MODULES, 1),
  product: createCodePath(QR_MODULES.slice(12 * CODE_SIZE, 13 * CODE_SIZE), 16),
};

function CodePicture({ codeKind }: Pick<ViewfinderProps, 'codeKind'>) {
  return (
    <Svg
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
      viewBox="-42 -42 84 84"
      preserveAspectRatio="xMidYMid slice"
    >
      <Defs>
        <RadialGradient id="viewfinder-background" r="70%">
          <Stop offset="0" stopColor="#353c52" />
          <Stop offset="1" stopColor="#151926" />
        </RadialGradient>
      </Defs>
      <Rect x={-42} y={-42} width={84} height={84} fill="url(#viewfinder-background)" />
      <Path d={CODE_PATHS[codeKind]} fill="#cfd1d6" transform="rotate(-4)" />
    </Svg>
  );
}

/** Adds a still picture of a code to `Viewfinder`, which draws nothing itself. */
export function addPicture(Viewfinder: CameraService['Viewfinder']) {
  return function ViewfinderWithPicture(props: ViewfinderProps) {
    return (
      <>
        <CodePicture codeKind={props.codeKind} />
        <Viewfinder {...props} />
      </>
    );
  };
}
