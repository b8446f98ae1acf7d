import { Pending } from './Notice.jsx';

/** The loading, failed, empty and "more" states around a list. */
export const Listing = ({ query, items = query.items, empty, children }) => (
  <>
    <Pending query={query} />
    {query.isSuccess && items.length === 0 && empty}
    {items.length > 0 && children}
    {query.hasNextPage && (
      <button disabled={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
        {query.isFetchNextPageError ? 'That failed. Show more' : 'Show more'}
      </button>
    )}
  </>
);

/** `columns` maps each heading to a function that gives an item's cell. On a narrow screen a row becomes a block. */
export const Table = ({ query, items = query.items, empty, columns }) => (
  <Listing query={query} items={items} empty={empty}>
    <div className="card" aria-busy={query.isPlaceholderData}>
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
                <td key={heading}>{cell(item)}</td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  </Listing>
);

export const Tag = ({ tone = '', children }) => <bdi className={`tag ${tone}`}>{children}</bdi>;

/** Text that people typed, in its own direction and broken anywhere if it must be. */
export const Typed = ({ children }) => <bdi className="typed">{children}</bdi>;
