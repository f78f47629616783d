// Package sliceutil holds the slice functions that the standard library lacks.
package sliceutil

// Map returns convert applied to each item. The result is never nil, so it encodes as a JSON array.
func Map[From, To any](items []From, convert func(From) To) []To {
	converted := make([]To, len(items))
	for index, item := range items {
		converted[index] = convert(item)
	}
	return converted
}

// Unique returns items without repetitions, in the order of first occurrence.
func Unique[T comparable](items []T) []T {
	seen := make(map[T]bool, len(items))
	unique := make([]T, 0, len(items))
	for _, item := range items {
		if !seen[item] {
			seen[item] = true
			unique = append(unique, item)
		}
	}
	return unique
}

// TakeBySize returns the leading items, up to and including the one that brings the total size to
// maxSize. An item larger than maxSize is therefore still returned.
func TakeBySize[T any](items []T, maxSize int, getSize func(T) int) []T {
	totalSize := 0
	for index, item := range items {
		totalSize += getSize(item)
		if totalSize >= maxSize {
			return items[:index+1]
		}
	}
	return items
}
