import { useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

export function AppLogo({ size = 40 }: { size?: number }): ReactElement {
  const gradientId = useId();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 1024 1024">
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={1} y2={1}>
          <Stop offset={0} stopColor="#9B6BFF" />
          <Stop offset={0.5} stopColor="#7C3AED" />
          <Stop offset={1} stopColor="#4C1D95" />
        </LinearGradient>
      </Defs>
      <Rect width={1024} height={1024} rx={240} fill={`url(#${gradientId})`} />
      <Path
        d="M340 700H744C728 736 728 772 744 810H340C300 810 276 786 276 756C276 724 300 700 340 700Z"
        fill="#B49AFB"
      />
      <Path
        d="M352 180H740C764 180 784 200 784 224V668C784 692 764 712 740 712H332C307 712 288 731 288 755C288 779 307 798 332 798H761C774 798 784 808 784 821C784 834 774 844 761 844H332C281 844 240 805 240 755V292C240 230 290 180 352 180Z"
        fill="#F8F6FF"
      />
      <Path
        d="M552 266L386 478H494L472 626L638 414H530Z"
        fill="#733FD6"
        stroke="#733FD6"
        strokeWidth={24}
        strokeLinejoin="round"
      />
    </Svg>
  );
}
