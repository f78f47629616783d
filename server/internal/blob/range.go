package blob

import (
	"regexp"
	"strconv"

	"sealsheet/server/internal/apperror"
)

const (
	formatPrefix          = "v1:"
	segmentPlaintextBytes = 1 << 20
	segmentOverheadBytes  = 12 + 16 // nonce and tag
	maxPlaintextBytes     = 500 << 20

	// MinBlobBytes is the size of an encrypted empty file.
	MinBlobBytes = int64(len(formatPrefix) + segmentOverheadBytes)
	// MaxBlobBytes is the size of the largest document once it is encrypted.
	MaxBlobBytes = int64(len(formatPrefix) + maxPlaintextBytes + maxPlaintextBytes/segmentPlaintextBytes*segmentOverheadBytes)
)

// Numbers of up to 18 digits fit in an int64.
var contentRangePattern = regexp.MustCompile(`^bytes (\d{1,18})-(\d{1,18})/(\d{1,18})$`)

// Range locates the body of one upload request in its blob.
type Range struct {
	Start      int64
	Length     int64
	TotalBytes int64
}

// End returns the offset after the last byte of the range.
func (r Range) End() int64 {
	return r.Start + r.Length
}

// ParseRange validates the headers of an upload. An empty contentRange stands for the whole blob.
func ParseRange(contentRange string, contentLength int64) (Range, error) {
	if contentLength < 0 {
		return Range{}, apperror.New(apperror.CodeInvalidRequest, "Content-Length is required")
	}
	partRange := Range{Length: contentLength, TotalBytes: contentLength}
	if contentRange != "" {
		match := contentRangePattern.FindStringSubmatch(contentRange)
		if match == nil {
			return Range{}, apperror.New(apperror.CodeInvalidRequest, "Content-Range must have the form bytes <first>-<last>/<total>")
		}
		first, _ := strconv.ParseInt(match[1], 10, 64)
		last, _ := strconv.ParseInt(match[2], 10, 64)
		total, _ := strconv.ParseInt(match[3], 10, 64)
		if first > last || last >= total || last-first+1 != contentLength {
			return Range{}, apperror.New(apperror.CodeInvalidRequest, "Content-Range %s is invalid for Content-Length %d", contentRange, contentLength)
		}
		partRange = Range{Start: first, Length: contentLength, TotalBytes: total}
	}
	if partRange.TotalBytes > MaxBlobBytes {
		return Range{}, apperror.New(apperror.CodePayloadTooLarge, "blob has %d bytes; the limit is %d bytes", partRange.TotalBytes, MaxBlobBytes)
	}
	if partRange.TotalBytes < MinBlobBytes {
		return Range{}, apperror.New(apperror.CodeInvalidEnvelope, "blob has %d bytes; an encrypted blob has at least %d", partRange.TotalBytes, MinBlobBytes)
	}
	return partRange, nil
}
