package blob

import (
	"io"
	"io/fs"
	"syscall"
)

// SetFreeBytes makes writes fail as on a full disk once freeBytes more bytes have been written.
func (s *Service) SetFreeBytes(freeBytes int64) {
	s.files.copyToFile = func(file io.Writer, source io.Reader, byteCount int64) (int64, error) {
		writtenBytes, err := io.CopyN(file, source, min(byteCount, freeBytes))
		freeBytes -= writtenBytes
		if err == nil && writtenBytes < byteCount {
			err = &fs.PathError{Op: "write", Path: "blob", Err: syscall.ENOSPC}
		}
		return writtenBytes, err
	}
}
