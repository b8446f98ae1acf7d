/** A browser hands over the photo without making a copy. */
export function deletePickedCopies() {}
