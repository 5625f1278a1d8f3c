/** Joins the non-empty `parts` of a status line. */
export function joinParts(...parts) {
    return parts.filter(Boolean).join(' · ');
}
