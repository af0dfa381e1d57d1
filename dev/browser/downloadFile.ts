export function downloadFile(fileName: string, parts: Uint8Array[], mimeType: string): void {
    const link = document.createElement('a');

    link.href = URL.createObjectURL(
        new Blob(
            parts.map((bytes) => bytes.slice()),
            { type: mimeType }
        )
    );
    link.download = fileName;
    link.click();
}
