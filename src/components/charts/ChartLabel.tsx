import { Text as SvgText } from 'react-native-svg';

import { typography, useTheme } from '@/theme';

/** Half the digit height, which centers a label on its `y`. */
const BASELINE_OFFSET = 4;

interface ChartLabelProps {
  x: number;
  y: number;
  text: string;
  anchor?: 'start' | 'middle' | 'end';
  color?: string;
  isEmphasized?: boolean;
}

export function ChartLabel({ x, y, text, anchor = 'middle', color, isEmphasized = false }: ChartLabelProps) {
  const { colors } = useTheme();
  return (
    <SvgText
      x={x}
      y={y + BASELINE_OFFSET}
      textAnchor={anchor}
      fill={color ?? colors.textSecondary}
      fontFamily={(isEmphasized ? typography.overline : typography.caption).fontFamily}
      fontSize={typography.caption.fontSize}
    >
      {text}
    </SvgText>
  );
}
