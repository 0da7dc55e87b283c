const scheduled = new Set();

/** A browser can't schedule a notification, so the page shows each reminder once it is due. */
export const Reminders = {
  showsInPage: true,
  permission: async () => 'granted',
  pending: async () => [...scheduled],
  schedule: async ({ id }) => {
    scheduled.add(id);
    return id;
  },
  cancel: async (id) => scheduled.delete(id),
  dismissShown: async () => {},
  watchTaps: () => () => {},
};
