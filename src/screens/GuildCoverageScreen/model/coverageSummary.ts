import type {
  Category,
  CategoryCoverage,
  CategoryLeader,
} from '../../../shared/api';

export interface CoveredCategory {
  category: Category;
  leader: CategoryLeader;
}

/** Splits the categories by whether any guild member is rated in them. Both keep their order. */
export function partitionCoverage(coverage: CategoryCoverage[]): {
  covered: CoveredCategory[];
  uncovered: Category[];
} {
  return {
    covered: coverage.filter(
      (entry): entry is CoveredCategory => entry.leader !== null,
    ),
    uncovered: coverage
      .filter(({leader}) => leader === null)
      .map(({category}) => category),
  };
}

export function countLedCategories(
  coverage: CategoryCoverage[],
  userId: string,
): number {
  return coverage.filter(({leader}) => leader?.userId === userId).length;
}
