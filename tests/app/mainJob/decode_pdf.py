"""Rasterize the PDF on standard input and print the QR texts of each page as JSON."""

import json
import sys

import pypdfium2
import zxingcpp

SCALE = 150 / 72

pages = pypdfium2.PdfDocument(sys.stdin.buffer.read())
images = [page.render(scale=SCALE).to_pil() for page in pages]
print(json.dumps([[code.text for code in zxingcpp.read_barcodes(image)] for image in images]))
