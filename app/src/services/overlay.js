/** Records of a kind as they will be once `writes` are sent. Changed ones are marked `notSent`. */
export function withOverlay(kind, records, writes) {
  return writes
    .filter((write) => write.kind === kind)
    .reduce((shown, { patch, create, remove }) => {
      if (remove) return shown.filter(({ id }) => id !== remove);
      if (create)
        return shown.some(({ id }) => id === create.id)
          ? shown
          : [{ ...create, notSent: true }, ...shown];
      return shown.map((record) =>
        patch?.ids.includes(record.id) ? { ...record, ...patch.values, notSent: true } : record,
      );
    }, records);
}
