import type { Run } from '@tertius/core/scripture';
import { memo } from 'react';
import { View } from 'react-native';
import { shallow } from 'zustand/shallow';
import { classNames } from '@/lib/classNames';
import { ProseRun, type RunSettings } from './ProseRun';

interface RunsProps extends RunSettings {
  runs: readonly Run[];
  /** Lets a browser skip layout and paint for runs outside the viewport. */
  skipOffscreen: boolean;
}

const RUNS_PER_GROUP = 6;
/** The newest groups are always laid out, so that a browser has their height before it skips them. */
const MEASURED_GROUP_COUNT = 2;

export const getParagraphGap = (fontSize: number) => ({ gap: fontSize * 0.75 });

const arePropsEqual = (
  { runs, ...settings }: RunsProps,
  { runs: nextRuns, ...nextSettings }: RunsProps,
) => shallow(runs, nextRuns) && shallow(settings, nextSettings);

const RunGroup = memo(function RunGroup({ runs, skipOffscreen, ...settings }: RunsProps) {
  return (
    <View
      collapsable={false}
      className={classNames(
        'web:[contain-intrinsic-height:auto_1000px]',
        skipOffscreen && 'web:[content-visibility:auto]',
      )}
      style={getParagraphGap(settings.fontSize)}
    >
      {runs.map((run, index) => (
        <ProseRun key={index} run={run} {...settings} />
      ))}
    </View>
  );
}, arePropsEqual);

/** Renders runs in memoized groups, so that the cost of appending one does not grow with their count. */
export const FinishedRuns = memo(function FinishedRuns({
  runs,
  skipOffscreen,
  ...settings
}: RunsProps) {
  const groupCount = Math.ceil(runs.length / RUNS_PER_GROUP);
  return (
    <View collapsable={false} style={getParagraphGap(settings.fontSize)}>
      {Array.from({ length: groupCount }, (_, index) => (
        <RunGroup
          key={index}
          runs={runs.slice(index * RUNS_PER_GROUP, (index + 1) * RUNS_PER_GROUP)}
          skipOffscreen={skipOffscreen && index < groupCount - MEASURED_GROUP_COUNT}
          {...settings}
        />
      ))}
    </View>
  );
});
