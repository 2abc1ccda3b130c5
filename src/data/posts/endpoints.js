/**
 * @param {import('../schema').PostInput} body
 * @returns {Promise<import('../schema').FeedItemDetail>}
 */
export const savePost = (api, postId, body) => api.put(`/posts/${postId}`, body);

export const deletePost = (api, postId) => api.delete(`/posts/${postId}`);
