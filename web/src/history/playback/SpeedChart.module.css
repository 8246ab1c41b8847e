.chart {
  position: relative;
  height: 88px;
  color: var(--color-text-secondary);
  font-size: var(--mantine-font-size-xs);
  white-space: nowrap;
}

.unit {
  position: absolute;
  top: -26px;
  right: calc(100% + 10px);
}

.gridLine {
  position: absolute;
  inset-inline: 0;
  border-top: 1px solid var(--color-border);
}

.gridLine > span {
  position: absolute;
  right: calc(100% + 10px);
  translate: 0 -50%;
}

.band {
  position: absolute;
  inset-block: 0;
  padding-top: 58px;
  background: color-mix(in srgb, currentColor 11%, transparent);
  font-weight: 500;
  text-align: center;
}

.speeds {
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0.7;
  fill: color-mix(in srgb, var(--color-accent) 28%, transparent);
  stroke: var(--color-accent-text);
  stroke-linejoin: round;
  stroke-width: 1.5;
}

.playedSpeeds {
  composes: speeds;
  opacity: 1;
  clip-path: inset(0 calc(100% - var(--progress)) 0 0);
}

.tick {
  position: absolute;
  top: calc(100% + 34px);
  translate: -50% 0;
}
