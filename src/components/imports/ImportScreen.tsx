import { type ReactElement, useState } from 'react';

import { applyImportPlan } from '@/src/application/imports';
import { countPlannedWrites, type ImportKind, type ImportPlan } from '@/src/domain/imports/import-plan';
import { useAction } from '@/src/hooks/useAction';
import { useImportSource } from '@/src/hooks/useImport';
import { useCurrentProperty } from '@/src/hooks/useProperties';
import { useRuntime } from '@/src/hooks/useRuntime';

import { ImportProgressScreen } from './ImportProgressScreen';
import { ImportReviewScreen } from './ImportReviewScreen';
import { ImportStartScreen } from './ImportStartScreen';

type Props = { initialKind: ImportKind };

/** Leads through choosing a file, reviewing its rows, and writing them. */
export function ImportScreen({ initialKind }: Props): ReactElement {
  const runtime = useRuntime();
  const { property } = useCurrentProperty();
  const [kind, setKind] = useState(initialKind);
  const [write, setWrite] = useState<{ writeCount: number; progress: number } | null>(null);
  const { source, chooseFile, changeMapping, clearSource } = useImportSource(property.id);

  const applyPlan = useAction(async (plan: ImportPlan) => {
    const reportProgress = (progress: number): void =>
      setWrite({ writeCount: countPlannedWrites(plan), progress });
    reportProgress(0);
    await applyImportPlan(runtime, property.id, plan, reportProgress);
  });

  if (write && (applyPlan.isPending || write.progress === 1)) {
    return <ImportProgressScreen kind={kind} {...write} />;
  }
  if (source) {
    return (
      <ImportReviewScreen
        source={source}
        changeMapping={changeMapping}
        onConfirm={applyPlan.run}
        onBack={clearSource}
      />
    );
  }
  return <ImportStartScreen kind={kind} onKindChange={setKind} chooseFile={chooseFile} />;
}
