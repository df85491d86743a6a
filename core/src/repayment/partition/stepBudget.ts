/** Bounds a search by work instead of by time, so that every device stops at the same point. */
export interface StepBudget {
  /** One step is about the cost of testing one subset. Negative once the budget is exceeded. */
  remainingSteps: number;
}

export const PLAN_STEP_LIMIT = 750_000;

export function createStepBudget(): StepBudget {
  return { remainingSteps: PLAN_STEP_LIMIT };
}

/** Runs `search` with at most `stepLimit` of the steps in `budget`. */
export function runWithStepLimit<Result>(
  budget: StepBudget,
  stepLimit: number,
  search: (limitedBudget: StepBudget) => Result,
): Result {
  const initialSteps = Math.min(stepLimit, budget.remainingSteps);
  const limitedBudget = { remainingSteps: initialSteps };
  const result = search(limitedBudget);
  budget.remainingSteps -= initialSteps - limitedBudget.remainingSteps;
  return result;
}
