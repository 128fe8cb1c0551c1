import {showCount} from './format.js';

/** The rows that `?page=` asks for, as `{offset, limit}`. */
export const pageRange = ({query}, limit) => ({
  offset: /^[1-9]\d{0,8}$/.test(query.page) ? (query.page - 1) * limit : 0,
  limit,
});

/** The view, under the key `pager`, for the `pager` partial. Its links keep the rest of the query. */
export const pagerView = ({query}, {offset, limit}, total) => {
  const page = offset / limit + 1;
  const last = Math.max(1, Math.ceil(total / limit));
  const linkTo = number => `?${new URLSearchParams({...query, page: number})}`;
  return (
    (last > 1 || page > 1) && {
      position:
        page > last
          ? 'Past the last page'
          : `Page ${showCount(page)} of ${showCount(last)}`,
      previous: page > 1 && linkTo(Math.min(page - 1, last)),
      next: page < last && linkTo(page + 1),
    }
  );
};
