package blob

import (
	"bytes"
	"crypto/rand"
	"crypto/sha256"
	"errors"
	"fmt"
	"io"
	"io/fs"
	"os"
	"path"
	"time"

	"github.com/google/uuid"
)

const (
	temporaryDirectory = "tmp"
	directoryMode      = 0o700
	fileMode           = 0o600
)

// fileStore keeps blob files under one directory, which all replicas share.
// A file's path is <tenantId>/<first two digits of fileId>/<fileId>.
type fileStore struct {
	root *os.Root
	// copyToFile performs every write to a file, so that a test can make it fail.
	copyToFile func(file io.Writer, source io.Reader, byteCount int64) (int64, error)
}

func openFileStore(directory string) (*fileStore, error) {
	if err := os.MkdirAll(path.Join(directory, temporaryDirectory), directoryMode); err != nil {
		return nil, fmt.Errorf("create BLOB_DIRECTORY: %w", err)
	}
	root, err := os.OpenRoot(directory)
	if err != nil {
		return nil, fmt.Errorf("open BLOB_DIRECTORY: %w", err)
	}
	return &fileStore{root: root, copyToFile: io.CopyN}, nil
}

func getFilePath(tenantID, fileID uuid.UUID) string {
	return path.Join(tenantID.String(), fileID.String()[:2], fileID.String())
}

// stagedPart is a part of a blob that was received into a temporary file.
type stagedPart struct {
	Range
	file *os.File
	path string
}

// stagePart copies exactly partRange.Length bytes from body. The caller must call discardPart.
func (s *fileStore) stagePart(partRange Range, body io.Reader) (*stagedPart, error) {
	temporaryPath := path.Join(temporaryDirectory, rand.Text())
	file, err := s.root.OpenFile(temporaryPath, os.O_RDWR|os.O_CREATE|os.O_EXCL, fileMode)
	if err != nil {
		return nil, err
	}
	part := &stagedPart{Range: partRange, file: file, path: temporaryPath}
	_, err = s.copyToFile(file, body, partRange.Length)
	if err == nil && partRange.Start == 0 {
		// The first part is moved, not copied, so its slow flush happens before the row is locked.
		err = file.Sync()
	}
	if err != nil {
		s.discardPart(part)
		return nil, err
	}
	return part, nil
}

// discardPart ignores errors, because removeStaleParts deletes whatever is left.
func (s *fileStore) discardPart(part *stagedPart) {
	_ = part.file.Close()
	_ = s.root.Remove(part.path)
}

// commitPart writes part to its offset in filePath. The bytes are durable when it returns.
func (s *fileStore) commitPart(part *stagedPart, filePath string) error {
	if part.Start == 0 {
		return s.moveFile(part.path, filePath)
	}
	file, err := s.root.OpenFile(filePath, os.O_WRONLY, fileMode)
	if err != nil {
		return err
	}
	defer file.Close()
	source := io.NewSectionReader(part.file, 0, part.Length)
	if _, err := s.copyToFile(io.NewOffsetWriter(file, part.Start), source, part.Length); err != nil {
		return err
	}
	return file.Sync()
}

func (s *fileStore) moveFile(sourcePath, filePath string) error {
	if err := s.root.MkdirAll(path.Dir(filePath), directoryMode); err != nil {
		return err
	}
	if err := s.root.Rename(sourcePath, filePath); err != nil {
		return err
	}
	// Any ancestor may be new, and a directory entry is durable only once its parent is flushed.
	for entry := filePath; entry != "."; entry = path.Dir(entry) {
		if err := s.syncDirectory(path.Dir(entry)); err != nil {
			return err
		}
	}
	return nil
}

func (s *fileStore) syncDirectory(directoryPath string) error {
	directory, err := s.root.Open(directoryPath)
	if err != nil {
		return err
	}
	defer directory.Close()
	return directory.Sync()
}

func (s *fileStore) isFileMissing(filePath string) bool {
	_, err := s.root.Stat(filePath)
	return errors.Is(err, fs.ErrNotExist)
}

// isPartStored reports whether filePath already holds the bytes of part at its offset.
func (s *fileStore) isPartStored(part *stagedPart, filePath string) (bool, error) {
	file, err := s.root.Open(filePath)
	if err != nil {
		return false, err
	}
	defer file.Close()
	storedHash, partHash := sha256.New(), sha256.New()
	_, storedErr := io.Copy(storedHash, io.NewSectionReader(file, part.Start, part.Length))
	_, partErr := io.Copy(partHash, io.NewSectionReader(part.file, 0, part.Length))
	return bytes.Equal(storedHash.Sum(nil), partHash.Sum(nil)), errors.Join(storedErr, partErr)
}

// removeStaleParts deletes the temporary files that a killed process left before cutoff.
func (s *fileStore) removeStaleParts(cutoff time.Time) error {
	entries, err := fs.ReadDir(s.root.FS(), temporaryDirectory)
	if err != nil {
		return err
	}
	for _, entry := range entries {
		if info, err := entry.Info(); err == nil && info.ModTime().Before(cutoff) {
			if err := s.root.RemoveAll(path.Join(temporaryDirectory, entry.Name())); err != nil {
				return err
			}
		}
	}
	return nil
}
