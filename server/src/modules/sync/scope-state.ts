import type { Row, Scope } from './rows.ts';
import type { Entity } from '../../rules/enums.ts';

export type BaseColumns = {
  id: string;
  scopeId: string;
  propertyId: string;
  changeSeq: number;
  version: number;
  createdAt: string;
  updatedAt: string;
  deletedAt: null;
};

type RowMaps<K extends Entity> = { [E in K]?: Map<string, Row<E>> };

function getRowMap<E extends Entity>(rowMaps: RowMaps<E>, entity: E): Map<string, Row<E>> {
  const rowMap = rowMaps[entity] ?? new Map<string, Row<E>>();
  rowMaps[entity] = rowMap;
  return rowMap;
}

/** The unit of work of one locked scope: the rows that were loaded, with pending changes applied. */
export class ScopeState {
  readonly scope: Scope;
  readonly now: string;
  readonly #rows: RowMaps<Entity> = {};
  readonly #changedRows: RowMaps<Entity> = {};

  constructor(scope: Scope, now: string) {
    this.scope = scope;
    this.now = now;
  }

  /** Returns `rows` with pending changes applied. */
  addLoadedRows<E extends Entity>(entity: E, rows: Row<E>[]): Row<E>[] {
    const rowMap = getRowMap<E>(this.#rows, entity);
    const currentRows = rows.map((row) => rowMap.get(row.id) ?? row);
    for (const row of currentRows) {
      rowMap.set(row.id, row);
    }
    return currentRows;
  }

  /** Also returns a soft-deleted row, but never a row of another scope. */
  findRow<E extends Entity>(entity: E, id: string | null): Row<E> | undefined {
    const row = id === null ? undefined : getRowMap<E>(this.#rows, entity).get(id);
    return row?.scopeId === this.scope.id ? row : undefined;
  }

  /** Whether a row of any scope was loaded with this id. */
  isIdTaken(entity: Entity, id: string): boolean {
    return getRowMap(this.#rows, entity).has(id);
  }

  /** Returns the loaded rows of this scope that are not deleted. */
  listRows<E extends Entity>(entity: E): Row<E>[] {
    const rows = [...getRowMap<E>(this.#rows, entity).values()];
    return rows.filter((row) => row.scopeId === this.scope.id && row.deletedAt === null);
  }

  listChangedRows<E extends Entity>(entity: E): Row<E>[] {
    return [...getRowMap<E>(this.#changedRows, entity).values()];
  }

  /** Returns null in a support scope. */
  getPropertyDeletedAt(): string | null {
    return this.findRow('property', this.scope.id)?.deletedAt ?? null;
  }

  /** Returns the columns of a row that was never saved. `changeSeq` is the one that `saveRow` assigns next. */
  buildBaseColumns(id: string): BaseColumns {
    return {
      id,
      scopeId: this.scope.id,
      propertyId: this.scope.id,
      changeSeq: this.scope.lastChangeSeq + 1,
      version: 0,
      createdAt: this.now,
      updatedAt: this.now,
      deletedAt: null,
    };
  }

  /** Stages a new or changed row with its next `version` and the scope's next `changeSeq`. */
  saveRow<E extends Entity>(entity: E, row: Row<E>): Row<E> {
    this.scope.lastChangeSeq += 1;
    const savedRow = {
      ...row,
      version: row.version + 1,
      changeSeq: this.scope.lastChangeSeq,
      updatedAt: this.now,
    };
    getRowMap<E>(this.#rows, entity).set(row.id, savedRow);
    getRowMap<E>(this.#changedRows, entity).set(row.id, savedRow);
    return savedRow;
  }
}
