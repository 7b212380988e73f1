// Factories for `jest.mock` that wrap the real modules and record their renders in `renderLog`.
import { createContext, Profiler, useContext } from 'react';

export const renderLog = {
  /** Milliseconds of rendering by module key. */
  cardDurations: new Map<string, number>(),
  screenRenderCount: 0,
  /** `<module key>/<section name>` for each section that a card has read. */
  sectionReads: new Set<string>(),
};

const ModuleKeyContext = createContext('');

function recordCardRender(moduleKey: string, _phase: string, durationMs: number) {
  const { cardDurations } = renderLog;
  cardDurations.set(moduleKey, (cardDurations.get(moduleKey) ?? 0) + durationMs);
}

export function profileModuleFrame() {
  const { ModuleFrame } = jest.requireActual('../../src/components/report/ModuleFrame');
  return {
    ModuleFrame: props => (
      <ModuleKeyContext value={props.moduleKey}>
        <Profiler id={props.moduleKey} onRender={recordCardRender}>
          <ModuleFrame {...props} />
        </Profiler>
      </ModuleKeyContext>
    ),
  };
}

/** The list renders whenever the Report screen does. Jest has no layout, so it mounts every card. */
export function profileReportList() {
  const actual = jest.requireActual('../../src/components/ScreenScroll');
  return {
    ...actual,
    ScreenList(props) {
      if (props.testID === 'report') renderLog.screenRenderCount += 1;
      return <actual.ScreenList {...props} initialNumToRender={100} />;
    },
  };
}

export function traceSectionReads() {
  const actual = jest.requireActual('../../src/hooks/useSectionQueries');
  return {
    ...actual,
    useSectionQueries(vin, names, options) {
      const moduleKey = useContext(ModuleKeyContext);
      for (const name of names) renderLog.sectionReads.add(`${moduleKey}/${name}`);
      return actual.useSectionQueries(vin, names, options);
    },
  };
}
