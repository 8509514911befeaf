import { fireEvent, render, screen } from '@testing-library/react-native';

import { PdfPreview } from '../PdfPreview';

jest.mock('react-native-pdf', () => 'Pdf');

const URI = 'file:///cache/exports/1/Funk.pdf';

function renderPreview() {
  const handlers = { onPageChange: jest.fn(), onError: jest.fn() };
  render(<PdfPreview uri={URI} {...handlers} />);
  return handlers;
}

describe('PdfPreview', () => {
  it('opens the file at the width of the view', () => {
    renderPreview();

    expect(screen.root.props).toMatchObject({ source: { uri: URI }, fitPolicy: 0 });
  });

  it('reports the page in view', () => {
    const { onPageChange } = renderPreview();

    fireEvent(screen.root, 'pageChanged', 2, 3);

    expect(onPageChange).toHaveBeenCalledWith(2);
  });

  it('reports a file that the viewer cannot open', () => {
    const { onError } = renderPreview();

    fireEvent(screen.root, 'error', new Error('Load pdf failed'));

    expect(onError).toHaveBeenCalledWith();
  });
});
