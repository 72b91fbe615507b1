package demo

import "context"

func (seeder *seeder) seedTimeline(context.Context) error {
	return nil
}
