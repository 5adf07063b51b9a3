export default {
  // Triggers keep these in step with the tables that they count.
  alert_tallies: {
    isDerived: true,
  },
  item_tallies: {
    isDerived: true,
  },
  release_tallies: {
    isDerived: true,
  },
  label_tallies: {
    isDerived: true,
  },
  event_tallies: {
    isDerived: true,
  },
  uptime_tallies: {
    isDerived: true,
  },
  // Messages in transit between servers, on PostgreSQL.
  socket_io_attachments: {
    isDerived: true,
  },
};
