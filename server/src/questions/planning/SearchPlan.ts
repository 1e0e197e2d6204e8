/** Inclusive bounds; null is unbounded. */
export type TimeRange = { from: Date | null; to: Date | null };

/** Inclusive bounds; null is unbounded. */
export type BudgetFilter = {
  minCents: number | null;
  maxCents: number | null;
  isMonthly: boolean;
  isLowestFirst: boolean;
};

/** Reads the records of the named clients. `terms` only rank them. */
export type NamedClientsPlan = {
  kind: 'named_clients';
  clientIds: string[];
  terms: string[];
};

/** Finds the clients that meet every given condition. */
export type ClientSearchPlan = {
  kind: 'client_search';
  terms: string[];
  budget: BudgetFilter | null;
  noteRange: TimeRange | null;
  hasSingleAnswer: boolean;
};

/** Finds the open tasks in `dueRange`. `terms` only rank them. */
export type TaskSearchPlan = {
  kind: 'task_search';
  terms: string[];
  dueRange: TimeRange;
  hasSingleAnswer: boolean;
};

export type SearchPlan = NamedClientsPlan | ClientSearchPlan | TaskSearchPlan;
