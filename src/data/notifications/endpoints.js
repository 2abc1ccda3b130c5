/** @returns {Promise<{items: import('../schema').NotificationItem[], nextCursor: ?string}>} */
export const listNotifications = (api, cursor) => api.get('/notifications', { params: { cursor } });

/** @returns {Promise<import('../schema').UnreadNotificationCount>} */
export const countUnreadNotifications = api => api.get('/notifications/unread-count');

export const markNotificationsRead = (api, until) => api.post('/notifications/read', { until });

export const markNotificationRead = (api, notificationId) =>
  api.post(`/notifications/${notificationId}/read`);

/** @returns {Promise<import('../schema').NotificationSettings>} */
export const getNotificationSettings = api => api.get('/me/notification-settings');

/** @returns {Promise<import('../schema').NotificationSettings>} */
export const updateNotificationSetting = (api, { category, isEnabled }) =>
  api.put(`/me/notification-settings/${category}`, { isEnabled });
