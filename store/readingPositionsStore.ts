import { createStore } from 'zustand/vanilla';

import { MAX_READING_POSITION_COUNT } from '@/constants/limits';
import { readingPositionSchema, type ReadingPosition } from '@/lib/records/readingPosition';
import { parseValidItems } from '@/lib/storage/parseValidItems';

import { createPersistedValue, type PersistenceDependencies } from './persistedValue';

interface ReadingPositionsState {
  positionsByArticleId: ReadonlyMap<string, ReadingPosition>;
  loadPositions(): Promise<void>;
  savePosition(position: ReadingPosition): Promise<boolean>;
  deletePositions(articleIds: string[]): Promise<boolean>;
}

export function createReadingPositionsStore(dependencies: PersistenceDependencies) {
  return createStore<ReadingPositionsState>((set) => {
    // Stored from least to most recently updated.
    const { loadValue, updateValue } = createPersistedValue<ReadingPosition[]>(dependencies, {
      name: 'readingPositions',
      parseValue: (value) => parseValidItems(readingPositionSchema, value),
      onChange: (positions) =>
        set({
          positionsByArticleId: new Map(
            positions.map((position) => [position.articleId, position])
          ),
        }),
    });

    return {
      positionsByArticleId: new Map(),
      loadPositions: loadValue,

      savePosition: (position) =>
        updateValue((positions) =>
          positions
            .filter(({ articleId }) => articleId !== position.articleId)
            .concat(position)
            .slice(-MAX_READING_POSITION_COUNT)
        ),

      deletePositions(articleIds) {
        const deletedIds = new Set(articleIds);
        return updateValue((positions) =>
          positions.filter(({ articleId }) => !deletedIds.has(articleId))
        );
      },
    };
  });
}

export type ReadingPositionsStore = ReturnType<typeof createReadingPositionsStore>;
