// Usage: node staticServer.js <directory> <port>. Unlike `expo serve`, it listens on the loopback interface only.
const { readFile } = require('node:fs/promises');
const { createServer } = require('node:http');
const path = require('node:path');

const HOST = '127.0.0.1';
const CONTENT_TYPES = { '.html': 'text/html', '.js': 'text/javascript', '.css': 'text/css', '.png': 'image/png' };
const [rootDirectory, port] = process.argv.slice(2);

async function handleRequest(request, response) {
    // URL parsing resolves ".." segments, so filePath is always inside rootDirectory.
    const { pathname } = new URL(request.url, `http://${HOST}`);
    const filePath = path.join(rootDirectory, pathname === '/' ? 'index.html' : pathname);
    const contentType = CONTENT_TYPES[path.extname(filePath)] ?? 'application/octet-stream';
    try {
        const content = await readFile(filePath);
        response.writeHead(200, { 'Content-Type': contentType }).end(content);
    } catch (error) {
        response.writeHead(404).end(error.code);
    }
}

createServer(handleRequest).listen(Number(port), HOST);
