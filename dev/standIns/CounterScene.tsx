import type { ReactElement } from 'react';
import Svg, { Circle, G, Rect } from 'react-native-svg';

import QrCode from '@/components/QrCode';

type Props = { isLit: boolean };

/** What the camera sees: a shop counter with a QR code on a stand. */
export default function CounterScene({ isLit }: Props): ReactElement {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 390 844" preserveAspectRatio="xMidYMid slice">
      <Rect width={390} height={844} fill="#6E6258" />
      <Circle cx={60} cy={110} r={70} fill="#F5D9A0" opacity={0.18} />
      <Circle cx={340} cy={180} r={50} fill="#F5D9A0" opacity={0.14} />
      <Rect y={470} width={390} height={374} fill="#8A6240" />
      <Rect y={470} width={390} height={10} fill="#A2774F" />
      <G transform="rotate(-3 195 380)">
        <Rect x={110} y={270} width={170} height={220} rx={10} fill="#FFFFFF" />
        <Rect x={126} y={284} width={138} height={24} rx={6} fill="#007C91" />
        <G transform="translate(115 316)">
          <QrCode value="machikagi" size={160} />
        </G>
      </G>
      <Rect width={390} height={844} fill="#000000" opacity={isLit ? 0 : 0.25} />
    </Svg>
  );
}
