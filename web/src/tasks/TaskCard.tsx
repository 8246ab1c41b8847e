import type { CurrentTask } from '@crewlight/client-core/tasks/current-task';
import type { PropsWithChildren, ReactNode } from 'react';
import { Link } from 'react-router';
import classes from './TaskCard.module.css';
import { useTaskParams } from './use-task-params';

interface TaskCardProps extends PropsWithChildren {
  task: CurrentTask;
  /** A line above the title. */
  header?: ReactNode;
}

/** A click anywhere on the card opens the task's detail. */
export function TaskCard({ task, header, children }: TaskCardProps) {
  const { getDetailLink } = useTaskParams();
  return (
    <article
      className={classes.card}
      aria-label={task.title}
      data-state={task.state}
    >
      {header}
      <Link className={classes.title} to={getDetailLink(task.id)}>
        {task.title}
      </Link>
      {children}
    </article>
  );
}
