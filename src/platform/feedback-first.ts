let acting = false;

/**
 * Runs an action whose control shows its own result, as a box that is ticked or a sheet that closes does.
 * The change is made and saved at once, and the rest of the screen follows when that result has been painted.
 */
export function feedbackFirst<Result>(action: () => Result): Result {
  acting = true;
  try {
    return action();
  } finally {
    acting = false;
  }
}

export function isGivingFeedback(): boolean {
  return acting;
}
