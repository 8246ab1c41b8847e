import { mapColors, themeColors } from '@crewlight/client-core/theme/tokens';
import { UserRound, Van } from 'lucide-react';
import markUrl from '../assets/mark.svg';
import { useColorScheme } from '../theme/use-color-scheme';

const RIVER_PATH =
  'M-40 250C140 300 230 170 380 150S640 210 720 120 820-20 860-60';
const PARKS_PATH =
  'M560 560l170-36 34 160-170 36zM96 372l112-24 23 108-112 24zM640 250l112-24 12 54-112 24z';
const ROADS_PATH =
  'M-20 558L920 358M-20 845L920 645M150-20L350 920M500-20L700 920M-20 90C200 60 300 300 590 300S820 230 920 190';
const TRACK_PATH = 'M120 815L318 773 258 499 450 458';

const MARKERS = [
  { x: 568, y: 299, icon: Van, colorName: 'statusMoving' },
  { x: 653, y: 701, icon: UserRound, colorName: 'statusStopped' },
  { x: 182, y: 132, icon: UserRound, colorName: 'statusMoving' },
  { x: 780, y: 388, icon: Van, colorName: 'statusStopped' },
] as const;

/** A fictional town, because map tiles require a session. */
export function MapIllustration() {
  const colorScheme = useColorScheme();
  const colors = { ...themeColors[colorScheme], ...mapColors[colorScheme] };
  return (
    <svg
      viewBox="0 0 900 900"
      preserveAspectRatio="xMidYMid slice"
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
      aria-hidden
    >
      <defs>
        <pattern
          id="blocks"
          width="174"
          height="164"
          patternUnits="userSpaceOnUse"
          patternTransform="rotate(-12)"
        >
          <path
            d="M10 10h40v34H10zM68 10h96v34H68zM10 64h96v36H10zM126 64h38v90h-38zM10 120h44v34H10zM62 120h44v34H62z"
            fill={colors.building}
          />
          <path
            d="M0 1h174M0 54h174M0 110h116M1 0v164M59 0v54M116 54v110"
            stroke={colors.minorRoad}
            strokeWidth="2.5"
          />
        </pattern>
        <radialGradient id="glow">
          <stop stopColor={colors.accent} stopOpacity="0.45" />
          <stop offset="1" stopColor={colors.accent} stopOpacity="0" />
        </radialGradient>
      </defs>
      <rect width="900" height="900" fill={colors.land} />
      <rect width="900" height="900" fill="url(#blocks)" />
      <path
        d={PARKS_PATH}
        fill={colors.park}
        stroke={colors.park}
        strokeWidth="12"
      />
      <path d={RIVER_PATH} stroke={colors.water} strokeWidth="52" />
      <path d={ROADS_PATH} stroke={colors.roadCasing} strokeWidth="13" />
      <path d={ROADS_PATH} stroke={colors.majorRoad} strokeWidth="10" />
      <circle cx="450" cy="458" r="230" fill="url(#glow)" />
      <circle
        cx="450"
        cy="458"
        r="92"
        stroke={colors.accentText}
        strokeOpacity="0.5"
      />
      <circle
        cx="450"
        cy="458"
        r="148"
        stroke={colors.accentText}
        strokeOpacity="0.2"
      />
      <path d={TRACK_PATH} stroke={colors.accentText} strokeWidth="5" />
      <circle
        cx="120"
        cy="815"
        r="8"
        fill={colors.background}
        stroke={colors.textPrimary}
        strokeWidth="5"
      />
      <image href={markUrl} x="402" y="410" width="96" height="96" />
      {MARKERS.map(({ x, y, icon: Icon, colorName }) => (
        <g key={x} transform={`translate(${x} ${y})`}>
          <circle
            r="23"
            fill={colors.surfaceRaised}
            stroke={colors[colorName]}
            strokeWidth="3"
          />
          <Icon x={-11} y={-11} size={22} color={colors.textPrimary} />
        </g>
      ))}
    </svg>
  );
}
