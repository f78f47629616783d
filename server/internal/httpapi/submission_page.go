package httpapi

import (
	"encoding/json"
	"fmt"
	"io"
	"net/http"

	"sealsheet/server/internal/submission"
)

// submissionPageResponse writes the contract's SubmissionPage one submission at a time, because a
// page of 100 submissions can hold 800 MiB. An error leaves the JSON incomplete.
type submissionPageResponse submission.Page

func (page submissionPageResponse) VisitListSubmissionsResponse(w http.ResponseWriter) error {
	w.Header().Set("Content-Type", "application/json")
	if _, err := fmt.Fprintf(w, `{"totalCount":%d,"submissions":[`, page.TotalCount); err != nil {
		return err
	}
	encoder, separator := json.NewEncoder(w), ""
	for item, err := range page.Submissions {
		if err != nil {
			return err
		}
		if _, err := io.WriteString(w, separator); err != nil {
			return err
		}
		if err := encoder.Encode(item); err != nil {
			return err
		}
		separator = ","
	}
	_, err := io.WriteString(w, "]}")
	return err
}
