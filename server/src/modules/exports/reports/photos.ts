import { photos } from '../../../database/schema/records.ts';
import { groupByKey } from '../../../rules/group-by.ts';
import { matchIds } from '../../sync/repository.ts';
import type { Row } from '../../sync/rows.ts';
import { type ExportContext, joinDetails, listRows } from '../export-context.ts';
import type { ReportPhoto } from '../report.ts';

/** Returns a function that lists a parent's photos in the order they were taken. Reports print thumbnails. */
export async function loadReportPhotos(
  context: ExportContext,
  parents: { id: string }[],
): Promise<(parentId: string) => ReportPhoto[]> {
  const rows = await listRows(
    context,
    'photo',
    matchIds(
      photos.parentId,
      parents.map(({ id }) => id),
    ),
  );
  rows.sort((first, second) => first.capturedAt.localeCompare(second.capturedAt));
  const rowsByParentId = groupByKey(rows, (photo) => photo.parentId);

  function buildPhoto({ storageKey, capturedAt, authorId }: Row<'photo'>): ReportPhoto {
    return {
      filePath: storageKey && context.fileStore.getFilePath(storageKey, 'thumbnail'),
      caption: joinDetails(context.formatTimestamp(capturedAt), context.getMemberName(authorId)),
    };
  }

  return (parentId) => rowsByParentId.get(parentId)?.map(buildPhoto) ?? [];
}
