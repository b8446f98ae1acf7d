import { Failure } from './Notice.jsx';

/** The loading, failed, empty and "more" states around a list. */
export const Listing = ({ query, items = query.items, empty, children }) => (
  <>
    {query.isPending && <p className="faint">Loading…</p>}
    <Failure error={query.error} />
    {query.isError && <button onClick={() => query.refetch()}>Try again</button>}
    {query.isSuccess && items.length === 0 && <p className="card">{empty}</p>}
    {items.length > 0 && children}
    {query.hasNextPage && (
      <button disabled={query.isFetching} onClick={() => query.fetchNextPage()}>
        Show more
      </button>
    )}
  </>
);

/** `columns` maps each heading to a function that gives an item's cell. */
export const Table = ({ query, items = query.items, empty, columns }) => (
  <Listing query={query} items={items} empty={empty}>
    <div className="card">
      <table>
        <thead>
          <tr>
            {Object.keys(columns).map((heading) => (
              <th key={heading}>{heading}</th>
            ))}
          </tr>
        </thead>
        <tbody>
          {items.map((item) => (
            <tr key={item.id}>
              {Object.entries(columns).map(([heading, cell]) => (
                <td key={heading} dir="auto">
                  {cell(item)}
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  </Listing>
);
