import asyncio
import os
from pathlib import Path
from typing import Protocol
from uuid import uuid4


class MediaStore(Protocol):
    """Stores files under keys that the server generates."""

    async def save_file(self, key: str, content: bytes) -> None: ...

    async def read_file(self, key: str) -> bytes: ...


def _flush_to_disk(path: Path) -> None:
    descriptor = os.open(path, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


class DirectoryMediaStore:
    def __init__(self, directory: Path) -> None:
        self.directory = directory

    async def save_file(self, key: str, content: bytes) -> None:
        await asyncio.to_thread(self._write_atomically, self.directory / key, content)

    async def read_file(self, key: str) -> bytes:
        return await asyncio.to_thread((self.directory / key).read_bytes)

    def _write_atomically(self, path: Path, content: bytes) -> None:
        path.parent.mkdir(parents=True, exist_ok=True)
        temporary_path = path.with_name(f".{uuid4().hex}")
        temporary_path.write_bytes(content)
        # The row that names the file is committed next, so the file must survive a power loss.
        _flush_to_disk(temporary_path)
        temporary_path.replace(path)
        _flush_to_disk(path.parent)
