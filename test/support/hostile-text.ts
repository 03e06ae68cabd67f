/** Markup, SQL and i18next's own syntax. It must come back exactly as typed. */
export const HOSTILE_MEMO = `</script><img src=x onerror=alert(1)>'; DROP TABLE saved_seats;-- $t(save) {{max}}`;
