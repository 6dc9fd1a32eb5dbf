const NO_WRAP = { whiteSpace: 'nowrap' };

/**
 * A no-break space would be copied with the text, and escape the browser's own search.
 * @type {typeof import('./unbroken').unbroken}
 */
export const unbroken = (parts) =>
  parts.length === 1
    ? parts[0]
    : parts.map((part, index) =>
        index % 2 ? (
          <span key={index} style={NO_WRAP}>
            {part}
          </span>
        ) : (
          part
        ),
      );
