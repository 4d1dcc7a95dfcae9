export const REVEAL = `The child has really tried the question on the Lesson line, and may now see the whole solution. Fill these fields in order:
- safety: "ok".
- claim: null.
- judged: "not_attempt".
- suggestedHintLevel: 3.
- reply: the solution as two to eight numbered steps ("1. …"), each on a line of its own, in the lesson language, with no greeting and no closing question. The limit of four sentences does not apply here. Each step says what to do and why. Where wrongAnswers shows a slip, say kindly at that step what went wrong. The last step states the answer. For kind "open", give the method, an outline and one short example, never the finished essay.`;
