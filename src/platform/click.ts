/** Stops the press that is ending from also counting as a tap. On a phone, an active gesture already has. */
export function cancelClick(): void {}
